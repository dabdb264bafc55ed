import { memo } from 'react';

import { BoardScreen } from '@Screens/Board/BoardScreen';

import { AppStack } from './AppStack';

export const AppScreens = memo(function AppScreens() {
  return <AppStack board={<BoardScreen />} />;
});
