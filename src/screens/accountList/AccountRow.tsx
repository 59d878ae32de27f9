import GripHorizontal from 'lucide-react-native/icons/grip-horizontal';
import {memo} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {useReorderableDrag} from 'react-native-reorderable-list';
import type {Account} from '../../accounts/account';
import {useCode} from '../../store/useCode';
import {AccountIdentity, getIdentityHeight} from '../../ui/AccountIdentity';
import {formatSpokenCode, getDisplayNames} from '../../ui/accountText';
import {Icon} from '../../ui/Icon';
import {
  CARD_GAP,
  CARD_PADDING,
  CARD_RADIUS,
  createStylesHook,
  MIN_TOUCH_SIZE,
  SCREEN_MARGIN,
} from '../../ui/theme';
import {CodeLine} from '../shared/CodeLine';
import {ROW_LINE_GAP, ROW_PADDING_BOTTOM, ROW_PADDING_TOP} from './rowLayout';

/** Short enough to feel immediate, long enough that a scroll from the handle moves no row. */
const DRAG_DELAY_MS = 120;

export type RowAction =
  'copy' | 'edit' | 'togglePin' | 'moveUp' | 'moveDown' | 'delete' | 'openMenu' | 'startDrag';

type Props = {
  account: Account;
  isHighlighted: boolean;
  /** False while a search hides some rows. */
  canReorder: boolean;
  onAction: (action: RowAction, account: Account) => void;
};

function getAccessibilityActions({account, canReorder}: Props): {name: RowAction; label: string}[] {
  const moveActions = [
    {name: 'moveUp', label: 'Move up'},
    {name: 'moveDown', label: 'Move down'},
  ] as const;
  return [
    {name: 'copy', label: 'Copy'},
    {name: 'edit', label: 'Edit'},
    {name: 'togglePin', label: account.pinned ? 'Unpin' : 'Pin'},
    ...(canReorder ? moveActions : []),
    {name: 'delete', label: 'Delete'},
  ];
}

export const AccountRow = memo(function AccountRow(props: Props) {
  const {account, isHighlighted, canReorder, onAction} = props;
  const styles = useStyles();
  const liveCode = useCode(account);
  const startDrag = useReorderableDrag();
  const {title, subtitle} = getDisplayNames(account);
  const actions = getAccessibilityActions(props);

  return (
    <Pressable
      role="button"
      aria-label={[title, subtitle, formatSpokenCode(liveCode.code)].filter(Boolean).join(', ')}
      accessibilityHint="Copies the code"
      accessibilityActions={actions}
      onAccessibilityAction={({nativeEvent}) => {
        const action = actions.find(({name}) => name === nativeEvent.actionName);
        if (action) {
          onAction(action.name, account);
        }
      }}
      onPress={() => onAction('copy', account)}
      onLongPress={() => onAction('openMenu', account)}
      style={({pressed}) => [styles.row, pressed && styles.pressed]}
    >
      <View style={styles.identity}>
        <AccountIdentity issuer={account.issuer} label={account.label} isPinned={account.pinned} />
        {canReorder && (
          <Pressable
            testID="drag-handle"
            aria-hidden
            tabIndex={-1}
            delayLongPress={DRAG_DELAY_MS}
            onPress={() => onAction('openMenu', account)}
            onLongPress={() => {
              onAction('startDrag', account);
              startDrag();
            }}
            style={styles.handle}
          >
            <Icon source={GripHorizontal} color="secondaryText" />
          </Pressable>
        )}
      </View>
      <CodeLine
        liveCode={liveCode}
        digits={account.digits}
        period={account.period}
        isHighlighted={isHighlighted}
      />
      {isHighlighted && <View testID="row-highlight" style={styles.highlight} />}
    </Pressable>
  );
});

const useStyles = createStylesHook(theme =>
  StyleSheet.create({
    row: {
      marginHorizontal: SCREEN_MARGIN,
      marginBottom: CARD_GAP,
      paddingHorizontal: CARD_PADDING,
      paddingTop: ROW_PADDING_TOP,
      paddingBottom: ROW_PADDING_BOTTOM,
      gap: ROW_LINE_GAP,
      borderRadius: CARD_RADIUS,
      backgroundColor: theme.colors.surface,
    },
    pressed: {backgroundColor: theme.colors.pressed},
    identity: {height: getIdentityHeight(theme), flexDirection: 'row', alignItems: 'center'},
    handle: {
      width: MIN_TOUCH_SIZE,
      height: MIN_TOUCH_SIZE,
      marginRight: -4,
      alignItems: 'center',
      justifyContent: 'center',
    },
    highlight: {
      position: 'absolute',
      inset: 0,
      borderRadius: CARD_RADIUS,
      borderWidth: 2,
      borderColor: theme.colors.accent,
      pointerEvents: 'none',
    },
  }),
);
