import { Camera, Map as MapView } from '@maplibre/maplibre-react-native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useAssets } from 'expo-asset';

import { THEMES } from '@Constants/palette';
import { Themed } from '@Contexts/theme';
import { provideChunks } from '@Routes/chunks';
import { changePreferences } from '@Services/Saved/preferences';

import { MapPreview } from './MapPreview';

jest.mock('expo-asset', () => ({ ...jest.requireActual('expo-asset'), useAssets: jest.fn() }));

const READING = { latitude: 51.45, longitude: -0.97 };
const BRIGHTON = { latitude: 50.82, longitude: -0.14 };

const drawnText = (text) => screen.queryByText(text, { includeHiddenElements: true });
const drawnStyle = () => screen.UNSAFE_getByType(MapView).props.mapStyle;

function showHome() {
  render(<MapPreview {...READING} label="Home" />, { wrapper: Themed });
  fireEvent(screen.getByRole('img', { name: 'Map of Home' }), 'layout', {
    nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 180 } },
  });
}

beforeEach(() => {
  provideChunks();
  useAssets.mockReturnValue([[{ localUri: 'file:///cache/world.pmtiles' }], undefined]);
});

test('the only address in the style is the file on the phone', () => {
  showHome();
  expect(JSON.stringify(drawnStyle()).match(/\w+:\/\/[^"]*/g)).toEqual([
    'pmtiles://file:///cache/world.pmtiles',
  ]);
});

test('it credits the data, and is one picture that takes no touches', () => {
  showHome();
  expect(drawnText(/Natural Earth.*GeoNames/)).not.toBeNull();
  expect(screen.queryByText('Reading')).toBeNull();
  expect(screen.getByRole('img')).toHaveStyle({ pointerEvents: 'none' });
});

test('the camera and the names follow the point', () => {
  showHome();
  expect(screen.UNSAFE_getByType(Camera).props.center).toEqual([-0.97, 51.45]);
  expect(drawnText('Reading')).not.toBeNull();

  screen.rerender(<MapPreview {...BRIGHTON} label="Home" />);
  expect(screen.UNSAFE_getByType(Camera).props.center).toEqual([-0.14, 50.82]);
  expect(drawnText('Brighton')).not.toBeNull();
  expect(drawnText('Reading')).toBeNull();
});

test('the land follows the theme', () => {
  showHome();
  for (const scheme of ['dark', 'light']) {
    act(() => changePreferences({ theme: scheme }));
    const land = drawnStyle().layers.find(({ id }) => id === 'land');
    expect(land.paint['fill-color']).toBe(THEMES[scheme].colors.card);
  }
});

test('the names remain when the tiles cannot be put on disk', () => {
  useAssets.mockReturnValue([undefined, new Error('No space left')]);
  showHome();
  expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
  expect(drawnText('Reading')).not.toBeNull();
});
