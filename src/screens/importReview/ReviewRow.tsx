import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import {memo, type ReactNode} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {DEFAULT_LABEL} from '../../accounts/validateAccount';
import type {Candidate, Conflict, Rejection} from '../../import/review/reviewItems';
import {useStore} from '../../store/hooks';
import {AccountIdentity} from '../../ui/AccountIdentity';
import {Icon} from '../../ui/Icon';
import {Separator} from '../../ui/Section';
import {Text} from '../../ui/Text';
import {CARD_PADDING, CARD_RADIUS, createStylesHook} from '../../ui/theme';
import {REJECTION_MESSAGES} from '../../ui/rejectionMessages';

const CONFLICT_MESSAGES: Record<Conflict, string> = {
  duplicate_in_vault: 'Already on this phone',
  duplicate_in_import: 'Appears twice in this import',
  same_name: 'Same name as one you have, but a different secret',
};

type Position = {isFirst: boolean; isLast: boolean};

/** One slice of a card; a virtualized list cannot wrap its rows in one view. */
function CardSlice({isFirst, isLast, children}: Position & {children: ReactNode}) {
  const styles = useStyles();
  return (
    <View style={[styles.slice, isFirst && styles.firstSlice, isLast && styles.lastSlice]}>
      {!isFirst && <Separator />}
      {children}
    </View>
  );
}

type CandidateProps = Position & {candidate: Candidate; isChecked: boolean};

export const CandidateRow = memo(function CandidateRow(props: CandidateProps) {
  const {candidate, isChecked, ...position} = props;
  const {review} = useStore();
  const styles = useStyles();
  return (
    <CardSlice {...position}>
      <Pressable
        role="checkbox"
        aria-checked={isChecked}
        onPress={() => review.setSelected([candidate.id], !isChecked)}
        style={({pressed}) => [styles.row, pressed && styles.pressed]}
      >
        <AccountIdentity issuer={candidate.issuer} label={candidate.label} showsFullNames>
          {candidate.conflict && (
            <Text variant="footnote" color="warning">
              {CONFLICT_MESSAGES[candidate.conflict]}
            </Text>
          )}
        </AccountIdentity>
        <View style={[styles.checkbox, isChecked && styles.checkedBox]}>
          {isChecked && <Icon source={Check} color="onAccent" size={15} strokeWidth={3.2} />}
        </View>
      </Pressable>
    </CardSlice>
  );
});

export function RejectionRow({rejection, ...position}: Position & {rejection: Rejection}) {
  const styles = useStyles();
  const isUnnamed = rejection.issuer === '' && rejection.label === DEFAULT_LABEL;
  return (
    <CardSlice {...position}>
      <View accessible style={styles.row}>
        <AccountIdentity
          issuer={rejection.issuer}
          label={isUnnamed ? 'Unnamed' : rejection.label}
          showsFullNames
          isMuted
        >
          <Text variant="footnote">{REJECTION_MESSAGES[rejection.reason]}</Text>
        </AccountIdentity>
        <Icon source={Ban} color="secondaryText" size={24} strokeWidth={1.6} />
      </View>
    </CardSlice>
  );
}

const useStyles = createStylesHook(({colors}) =>
  StyleSheet.create({
    slice: {backgroundColor: colors.surface, overflow: 'hidden'},
    firstSlice: {borderTopLeftRadius: CARD_RADIUS, borderTopRightRadius: CARD_RADIUS},
    lastSlice: {borderBottomLeftRadius: CARD_RADIUS, borderBottomRightRadius: CARD_RADIUS},
    row: {
      paddingHorizontal: CARD_PADDING,
      paddingVertical: 12,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
    },
    pressed: {backgroundColor: colors.pressed},
    checkbox: {
      width: 24,
      height: 24,
      borderRadius: 12,
      borderWidth: 1.5,
      borderColor: colors.secondaryText,
      alignItems: 'center',
      justifyContent: 'center',
    },
    checkedBox: {borderColor: colors.accent, backgroundColor: colors.accent},
  }),
);
