// Jest lays nothing out, so these check what each element declares rather than what is drawn.
import { isHiddenFromAccessibility, screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import {
  backToBoard,
  labelOf,
  launch,
  openBoard,
  openSettings,
  setWindow,
  tap,
  texts,
} from './support/app';

const hosts = (matches) =>
  screen.root.findAll(
    (node) =>
      typeof node.type === 'string' &&
      matches(node.props, node) &&
      !isHiddenFromAccessibility(node),
  );

const styleOf = ({ props }) => StyleSheet.flatten(props.style) ?? {};
const roleOf = ({ props }) => props.role ?? props.accessibilityRole;
const nameOf = (node) => labelOf(node) ?? within(node).queryAllByText(/\w/)[0]?.props.children;

function* ancestorsOf(node) {
  for (let { parent } = node; parent; { parent } = parent)
    if (typeof parent.type === 'string') yield parent;
}

function faultsOnScreen() {
  const controls = hosts((props) => props.accessible && props.onClick && props.focusable !== false);
  const labels = hosts((_props, node) => node.type === 'Text');
  const isSmall = (control) => {
    const { minHeight = 0, minWidth = 0 } = styleOf(control);
    // Ten page dots cannot each be 44 points wide.
    return minHeight < 44 || minWidth < (roleOf(control) === 'tab' ? 24 : 44);
  };
  // A glance tile's line is cut on purpose: its card has the rest.
  const isInTile = (label) =>
    [...ancestorsOf(label)].some(({ props }) => props.testID?.startsWith('glance-'));
  const faults = {
    'no role': controls.filter((control) => !roleOf(control)),
    'no name': [...controls, ...hosts((_props, node) => node.type === 'TextInput')].filter(
      (node) => !nameOf(node),
    ),
    'small target': controls.filter(roleOf).filter(isSmall),
    'unscaled text': labels.filter(({ props }) => props.allowFontScaling === false),
    'cut text': labels.filter((label) => label.props.numberOfLines === 1 && !isInTile(label)),
    'too wide': hosts((_props, node) =>
      ['width', 'minWidth', 'flexBasis'].some((size) => styleOf(node)[size] > 320),
    ),
  };
  expect(controls.length).toBeGreaterThan(0);
  return Object.entries(faults).flatMap(([fault, nodes]) =>
    nodes.map((node) => `${fault}: ${node.props.testID ?? nameOf(node)}`),
  );
}

describe('at 200% text on a 320-point screen', () => {
  beforeEach(() => setWindow(320, 2));

  test('onboarding is labelled, reachable and uncut', async () => {
    await launch();
    for (let step = 0; step < 3; step++) {
      expect(faultsOnScreen()).toEqual([]);
      await tap('onboarding-skip');
    }
    expect(faultsOnScreen()).toEqual([]);
  });

  test('so are the board and the asset sheet, which hides the board from a screen reader', async () => {
    await openBoard();
    expect(faultsOnScreen()).toEqual([]);
    await tap('markets-page-SPX');
    expect(faultsOnScreen()).toEqual([]);
    expect(texts()).not.toContain('Bridge reopens');
  });

  test('so is each settings screen, under its heading', async () => {
    await openBoard({ modules: [] });
    await openSettings();
    expect(faultsOnScreen()).toEqual([]);
    for (const page of ['Places', 'News sources', 'Assets', 'Units', 'Reminder']) {
      await tap(page);
      expect(screen.getAllByRole('heading')[0]).toHaveTextContent(page);
      expect([page, faultsOnScreen()]).toEqual([page, []]);
      await tap('Back');
    }
    await backToBoard();
  });
});
