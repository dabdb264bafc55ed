import { MAX_WATCHED_ASSETS } from '@morning-board/contract';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@Components/ListRow';
import { goTo } from '@Services/navigator';
import { categoriesText, newsPreference } from '@Services/Saved/newsPreference';
import { places } from '@Services/Saved/places';
import { preferences } from '@Services/Saved/preferences';
import { watchlist } from '@Services/Saved/watchlist';
import { openSheet } from '@Services/sheets';
import { timeOfDayText } from '@Utils/time';

import { DeleteConfirmation } from './DeleteConfirmation';

export function SettingsLinks() {
  const { tempUnit, clock, reminderOn, reminderTime } = preferences.use();
  const placeLabels = places.use().map(({ label }) => label);
  const assetCount = watchlist.use().length;
  const links = [
    {
      page: 'Places',
      title: 'Places',
      icon: 'location-outline',
      value: placeLabels.join(', ') || 'Not set',
    },
    {
      page: 'NewsSources',
      title: 'News sources',
      icon: 'newspaper-outline',
      value: categoriesText(newsPreference.use()),
    },
    {
      page: 'Assets',
      title: 'Assets',
      icon: 'stats-chart-outline',
      value: assetCount > 0 ? `${assetCount} of ${MAX_WATCHED_ASSETS}` : 'None',
    },
    {
      page: 'Units',
      title: 'Units',
      icon: 'thermometer-outline',
      value: `°${tempUnit}, ${clock.slice(1)}-hour`,
    },
    {
      page: 'Reminder',
      title: 'Reminder',
      icon: 'alarm-outline',
      value: reminderOn ? timeOfDayText(reminderTime, clock) : 'Off',
    },
  ] as const;

  return (
    <View style={styles.links}>
      {links.map(({ page, ...row }) => (
        <ListRow key={page} {...row} endIcon="chevron-forward" onPress={() => goTo(page)} />
      ))}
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
