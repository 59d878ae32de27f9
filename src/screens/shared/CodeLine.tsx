import {StyleSheet, View} from 'react-native';
import {getRemainingSeconds, type DigitCount, type Period} from '../../otp/totp';
import {useStoreState} from '../../store/hooks';
import type {LiveCode} from '../../store/useCode';
import {formatCode} from '../../ui/accountText';
import {CODE_LINE_GAP, getCodeLayout} from '../../ui/codeLayout';
import type {ColorName} from '../../ui/colors';
import {Ring} from '../../ui/Ring';
import {Text} from '../../ui/Text';
import {useTheme} from '../../ui/theme';

/** The only component that a tick re-renders. */
function Countdown({period, isExpiring}: {period: Period; isExpiring: boolean}) {
  const seconds = useStoreState(state => getRemainingSeconds(period, state.unixSeconds));
  return (
    <Ring fraction={seconds / period} color={isExpiring ? 'warning' : 'accent'}>
      <Text variant="badge" color={isExpiring ? 'warning' : 'text'} style={styles.digits}>
        {seconds}
      </Text>
    </Ring>
  );
}

function NextCode({code, isStacked}: {code: string; isStacked: boolean}) {
  return (
    <View style={isStacked ? styles.stackedNextCode : styles.nextCode}>
      <Text variant={isStacked ? 'caption' : 'footnote'} color="secondaryText">
        Next
      </Text>
      <Text variant="captionStrong" style={styles.digits}>
        {formatCode(code)}
      </Text>
    </View>
  );
}

type Props = {
  /** `null` shows dots in place of a code. */
  liveCode: LiveCode | null;
  digits: DigitCount;
  period: Period;
  isHighlighted?: boolean;
};

function getCodeColor({liveCode, isHighlighted}: Props): ColorName {
  if (liveCode === null) return 'secondaryText';
  if (liveCode.isExpiring) return 'warning';
  return isHighlighted ? 'accent' : 'text';
}

/** A code with its countdown and, near the end of its period, the next code. */
export function CodeLine(props: Props) {
  const {liveCode, digits, period} = props;
  const {fontSize, lineHeight, isStacked, height} = getCodeLayout(digits, useTheme());
  const nextCode = liveCode?.nextCode ? (
    <NextCode code={liveCode.nextCode} isStacked={isStacked} />
  ) : null;
  return (
    <View style={{height}}>
      <View style={[styles.line, {height: lineHeight}]}>
        <Text
          color={getCodeColor(props)}
          style={[styles.digits, styles.code, {fontSize, lineHeight}]}
        >
          {formatCode(liveCode?.code ?? '•'.repeat(digits))}
        </Text>
        {!isStacked && nextCode}
        {liveCode ? (
          <Countdown period={period} isExpiring={liveCode.isExpiring} />
        ) : (
          <Ring fraction={0} color="accent" />
        )}
      </View>
      {isStacked && nextCode}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center'},
  digits: {fontVariant: ['tabular-nums'], writingDirection: 'ltr'},
  code: {flexGrow: 1, flexShrink: 0, fontWeight: '600'},
  nextCode: {alignItems: 'flex-end', marginRight: CODE_LINE_GAP},
  stackedNextCode: {flexDirection: 'row', gap: 6},
});
