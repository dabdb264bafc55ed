import { ScrollView, StyleSheet, View } from 'react-native';

import { Icon } from '@Components/Icon';
import { Label } from '@Components/Label';
import { GUTTER } from '@Constants/metrics';
import { tint } from '@Constants/palette';
import { useTheme } from '@Hooks/useTheme';
import { PlacesEditor } from '@Modules/Commute/Places/PlacesEditor';

import type { Step } from './steps';

export function StepPage({ step, current }: { step: Step; current: boolean }) {
  const backgroundColor = tint(useTheme().colors[step.accent]);
  const hasForm = step.id === 'places';
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      tabIndex={current ? 0 : -1}
      contentContainerStyle={[styles.page, !hasForm && styles.centred]}
    >
      {!hasForm && (
        <View style={[styles.halo, { backgroundColor }]}>
          <View style={[styles.disc, { backgroundColor }]}>
            <Icon name={step.icon} size={76} tone={step.accent} />
          </View>
        </View>
      )}
      <Label variant="title" role="heading" style={styles.text}>
        {step.title}
      </Label>
      <Label tone="muted" style={[styles.text, styles.reason]}>
        {step.reason}
      </Label>
      {hasForm && current && <PlacesEditor />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, gap: 8, padding: GUTTER },
  centred: { justifyContent: 'center' },
  halo: { alignSelf: 'center', padding: 28, borderRadius: 110, marginBottom: 28 },
  disc: {
    width: 150,
    height: 150,
    borderRadius: 75,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { textAlign: 'center', paddingHorizontal: 16 },
  reason: { marginBottom: 12 },
});
