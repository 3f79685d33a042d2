import type { ReactElement } from 'react';

import { DevApp } from './DevApp';
import { DEV_API_URL } from './apiUrl';
import { installAccessibilityInfo } from './standIns/accessibilityInfo';
import { browserServices } from './standIns/browserServices';
import { installColorScheme } from './standIns/colorScheme';
import { installFontScale } from './standIns/fontScale';
import { installSubmitBehavior } from './standIns/submitBehavior';

// Playwright sets `apiUrl`, so that an exported preview works with a server on any port.
const apiUrl = localStorage.getItem('apiUrl') ?? DEV_API_URL;

installAccessibilityInfo();
installSubmitBehavior();
installColorScheme();
installFontScale(Number(localStorage.getItem('fontScale') ?? 1));

export function BrowserApp(): ReactElement {
  return <DevApp apiUrl={apiUrl} services={browserServices} />;
}
