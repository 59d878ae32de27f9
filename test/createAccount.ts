/** The ASCII secret of RFC 6238, Appendix B, as Base32. */
export const RFC_SECRET_BASE32 = 'GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ';

/** Returns a valid account with the RFC 6238 secret and the given overrides. */
export function createAccount(overrides = {}) {
  return {
    id: '00000000-0000-4000-8000-000000000000',
    issuer: 'Example',
    label: 'amy@test',
    secret: new TextEncoder().encode('12345678901234567890'),
    algorithm: 'SHA1',
    digits: 6,
    period: 30,
    pinned: false,
    sortIndex: 0,
    createdAt: '2027-01-01T00:00:00.000Z',
    updatedAt: '2027-01-01T00:00:00.000Z',
    ...overrides,
  };
}

/** Returns `count` accounts with distinct ids, labels and secrets. */
export function createAccounts(count) {
  return Array.from({length: count}, (_, index) =>
    createAccount({
      id: `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`,
      label: `user${index}@test`,
      secret: new TextEncoder().encode(String(index).padStart(20, '0')),
      sortIndex: index,
    }),
  );
}
