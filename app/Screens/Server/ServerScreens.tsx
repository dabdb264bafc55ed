import { StyleSheet, View } from 'react-native';

import { Icon } from '@Components/Icon';
import { Label } from '@Components/Label';
import { Page } from '@Components/Page';
import { Screen, ScrollBody } from '@Components/Screen';
import { CARD_PADDING } from '@Constants/metrics';
import { goTo } from '@Services/navigator';

import { AddressForm } from './AddressForm';

/** The first screen of a build that knows no server yet. */
export const ConnectScreen = () => (
  <Screen>
    <ScrollBody>
      <View style={styles.welcome}>
        <Icon name="server-outline" size={56} tone="link" />
        <Label variant="title" role="heading" style={styles.centred}>
          Connect to your server
        </Label>
        <Label tone="muted" style={styles.centred}>
          Weather, traffic, news and prices come from your own Morning Board server. Whoever runs it
          has its address.
        </Label>
      </View>
      <AddressForm />
    </ScrollBody>
  </Screen>
);

export const ServerScreen = () => (
  <Page title="Server">
    <ScrollBody>
      <AddressForm onConnected={() => goTo('Settings')} />
      <Label variant="note" tone="muted" style={styles.note}>
        The server is sent your location and places, so choose one that you trust. Your settings
        stay when you change it, and the cards load anew.
      </Label>
    </ScrollBody>
  </Page>
);

const styles = StyleSheet.create({
  welcome: { alignItems: 'center', gap: 8, padding: CARD_PADDING, paddingTop: 48 },
  centred: { textAlign: 'center' },
  note: { padding: CARD_PADDING },
});
