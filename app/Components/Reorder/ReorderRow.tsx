import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { ScaleDecorator } from 'react-native-draggable-flatlist';

import { RADIUS, TOUCH_TARGET } from '@Constants/metrics';
import { themedStyles } from '@Hooks/useTheme';
import { actionProps, moveActions, positionText } from '@Utils/actions';
import { keyProps } from '@Utils/keys';

import { Icon } from '../Icon';
import { HANDLE_STYLE } from './browserDrag';

interface ReorderRowProps {
  rowId: string;
  handleId: string;
  title: string;
  index: number;
  count: number;
  lifted: boolean;
  onLift: () => void;
  onMove: (from: number, to: number) => void;
  control: ReactNode;
  children: ReactNode;
}

export function ReorderRow(props: ReorderRowProps) {
  const { title, index, count, lifted, onLift, onMove } = props;
  const styles = useStyles();
  const moves = moveActions(index, count, (to) => onMove(index, to));

  return (
    <ScaleDecorator activeScale={1.03}>
      <View testID={props.rowId} style={[styles.row, lifted && styles.lifted]}>
        <View
          accessible
          role="button"
          tabIndex={0}
          testID={props.handleId}
          aria-label={`Move ${positionText(title, index, count)}`}
          {...actionProps([...moves])}
          {...keyProps(Object.fromEntries(moves.map(({ key, run }) => [key, run])))}
          onStartShouldSetResponder={() => true}
          onResponderGrant={onLift}
          style={[styles.handle, HANDLE_STYLE]}
        >
          <Icon name="reorder-three" size={24} tone="muted" />
        </View>
        <Pressable
          accessible={false}
          tabIndex={-1}
          delayLongPress={300}
          onLongPress={onLift}
          style={styles.content}
        >
          {props.children}
        </Pressable>
        {props.control}
      </View>
    </ScaleDecorator>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 58,
    marginBottom: 8,
    paddingRight: 4,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  lifted: { borderColor: colors.link, boxShadow: `0 8px 18px ${colors.shadow}55` },
  handle: {
    width: TOUCH_TARGET,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  content: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    userSelect: 'none',
  },
}));
