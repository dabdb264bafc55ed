import { StyleSheet, View } from 'react-native';

import { ListRow } from '@Components/ListRow';
import { MODULE_PAGES } from '@Modules/registry';
import { backendAddress, userChoosesServer } from '@Services/Backend/address';
import { goTo } from '@Services/navigator';
import { reminderBlocked } from '@Services/Push/reminder';
import { preferences } from '@Services/Saved/preferences';
import { openSheet } from '@Services/sheets';
import { useFromStore } from '@Services/Storage/store';
import type { SettingsPage } from '@Types/boardModule';
import { timeOfDayText } from '@Utils/time';

import { DeleteConfirmation } from './DeleteConfirmation';

type Link = Omit<SettingsPage, 'Page'>;

const LINKS: Link[] = [
  ...MODULE_PAGES,
  {
    route: 'Units',
    title: 'Units',
    icon: 'thermometer-outline',
    useValue() {
      const { tempUnit, clock } = preferences.use();
      return `°${tempUnit}, ${clock.slice(1)}-hour`;
    },
  },
  {
    route: 'Reminder',
    title: 'Reminder',
    icon: 'alarm-outline',
    useValue() {
      const { reminderOn, reminderTime, clock } = preferences.use();
      const off = reminderBlocked.use() ? 'Notifications are off' : 'Off';
      return reminderOn ? timeOfDayText(reminderTime, clock) : off;
    },
  },
];

const SERVER_LINK: Link = {
  route: 'Server',
  title: 'Server',
  icon: 'server-outline',
  useValue: () => useFromStore(backendAddress)?.replace('https://', '') ?? '',
};

const LinkRow = ({ route, title, icon, useValue }: Link) => (
  <ListRow
    title={title}
    icon={icon}
    value={useValue()}
    endIcon="chevron-forward"
    onPress={() => goTo(route)}
  />
);

export function SettingsLinks() {
  return (
    <View style={styles.links}>
      {LINKS.map((link) => (
        <LinkRow key={link.route} {...link} />
      ))}
      {userChoosesServer() && <LinkRow {...SERVER_LINK} />}
      <ListRow
        testID="settings-delete"
        title="Delete data"
        icon="trash-outline"
        tone="down"
        endIcon="chevron-forward"
        onPress={() => openSheet('Delete data', <DeleteConfirmation />)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ links: { gap: 8, paddingTop: 10 } });
