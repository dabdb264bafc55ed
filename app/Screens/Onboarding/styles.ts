import { StyleSheet } from 'react-native';

import { GUTTER } from '@Constants/metrics';

const PICTURE_SIZE = 206;

export const styles = StyleSheet.create({
  top: { paddingHorizontal: GUTTER, paddingTop: GUTTER },
  skip: { alignSelf: 'flex-end', paddingHorizontal: GUTTER },
  pages: { flex: 1, overflow: 'hidden' },
  action: { minHeight: 52, marginHorizontal: GUTTER },
  page: { flexGrow: 1, gap: 8, padding: GUTTER },
  centred: { alignItems: 'center', justifyContent: 'center' },
  pageWithPicture: { justifyContent: 'center' },
  pictureRoom: { flexGrow: 1, maxHeight: PICTURE_SIZE, marginBottom: 12 },
  halo: { position: 'absolute' },
  text: { textAlign: 'center', paddingHorizontal: 16 },
  reason: { marginBottom: 12 },
});
