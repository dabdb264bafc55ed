import { openBrowserAsync } from 'expo-web-browser';

import { notify } from '@Services/notices';

export const openPage = (url: string) =>
  void openBrowserAsync(url).catch(() => notify('Could not open that page.'));
