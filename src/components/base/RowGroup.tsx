import { Children, Fragment, type ReactElement, type ReactNode, isValidElement } from 'react';

import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Divider } from './Divider';

interface RowGroupProps {
  className?: string;
  children: ReactNode;
}

/** Draws a divider between its rows. The default margin cancels the outer rows' padding inside a Card. */
export function RowGroup({ className, children }: RowGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View className={twMerge('-my-2', className)}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}
