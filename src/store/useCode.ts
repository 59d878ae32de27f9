import {useMemo} from 'react';
import {
  createCodeGenerator,
  getCounter,
  getRemainingSeconds,
  type CodeGenerator,
  type TotpParams,
} from '../otp/totp';
import {useStoreState} from './hooks';

const NEXT_CODE_SECONDS = 10;
const EXPIRING_SECONDS = 5;

export type LiveCode = {code: string; nextCode: string | null; isExpiring: boolean};

/** Keeps the last two codes, so that the next code is not computed again at rollover. */
function cacheCodes(generate: CodeGenerator): CodeGenerator {
  const codes = new Map<number, string>();
  return counter => {
    const code = codes.get(counter) ?? generate(counter);
    codes.set(counter, code);
    codes.delete(counter - 2);
    return code;
  };
}

/** Re-renders at 10 s, at 5 s and at rollover. The HMAC state is released on unmount. */
export function useCode({secret, algorithm, digits, period}: TotpParams): LiveCode {
  const getCode = useMemo(
    () => cacheCodes(createCodeGenerator({secret, algorithm, digits})),
    [secret, algorithm, digits],
  );
  const counter = useStoreState(state => getCounter(period, state.unixSeconds));
  const showsNextCode = useStoreState(
    state => getRemainingSeconds(period, state.unixSeconds) <= NEXT_CODE_SECONDS,
  );
  const isExpiring = useStoreState(
    state => getRemainingSeconds(period, state.unixSeconds) <= EXPIRING_SECONDS,
  );
  return {
    code: getCode(counter),
    nextCode: showsNextCode ? getCode(counter + 1) : null,
    isExpiring,
  };
}
