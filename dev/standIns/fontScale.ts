import type { ReactNode } from 'react';

import { Dimensions, Text, type TextProps } from 'react-native';

const SCALE_VARIABLE = '--font-scale';
const TEXT_SIZE_SELECTOR_PATTERN = /^\.(text|leading)-\\\[/;

function scaleTextSizeRules(): void {
  const rules = [...document.styleSheets].flatMap((styleSheet) => [...styleSheet.cssRules]);
  for (const rule of rules) {
    if (!(rule instanceof CSSStyleRule) || !TEXT_SIZE_SELECTOR_PATTERN.test(rule.selectorText)) continue;
    for (const property of [...rule.style]) {
      rule.style.setProperty(property, `calc(${rule.style.getPropertyValue(property)} * var(${SCALE_VARIABLE}))`);
    }
  }
}

/** react-native-web ignores `maxFontSizeMultiplier` and `allowFontScaling`. */
function applyScaleLimits(fontScale: number): void {
  const textComponent = Text as unknown as { render: (props: TextProps, ref: unknown) => ReactNode };
  const renderText = textComponent.render;
  textComponent.render = (props, ref) => {
    const limit = props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier;
    const limitStyle: object | null = limit ? { [SCALE_VARIABLE]: String(Math.min(fontScale, limit)) } : null;
    return renderText({ ...props, style: [props.style, limitStyle] }, ref);
  };
}

/** Stands in for the system's text size setting, which a browser lacks. */
export function installFontScale(fontScale: number): void {
  if (fontScale === 1) return;
  const getDimensions = Dimensions.get;
  Dimensions.get = (name) => ({ ...getDimensions(name), fontScale });
  document.documentElement.style.setProperty(SCALE_VARIABLE, String(fontScale));
  scaleTextSizeRules();
  applyScaleLimits(fontScale);
}
