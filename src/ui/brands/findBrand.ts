import type {Brand} from './brand';
import {BRAND_INDEX_BY_KEY, BRANDS} from './brands.generated';
import {getBrandKey} from './getBrandKey';

/** A workspace or note after the name: "Slack (Acme)", "GitHub - work", "AWS: production". */
const QUALIFIER = /(?:[([]|\s[-–—|]\s|:\s).*$/;
/** A last word that names no other service: "Nintendo Account", "Unity ID". */
const GENERIC_SUFFIX = /\s(?:2fa|accounts?|id|inc\.?|login|personal|sso|work)\s*$/i;

/** Looks up `key` and, if it is a host name, each of its parent domains. */
function findByKey(key: string): Brand | undefined {
  const brandIndex = BRAND_INDEX_BY_KEY.get(key);
  if (brandIndex !== undefined) {
    return BRANDS[brandIndex];
  }
  const parentDomain = key.slice(key.indexOf('.') + 1);
  return parentDomain.includes('.') ? findByKey(parentDomain) : undefined;
}

/**
 * Returns the brand whose whole name, alias or domain is `issuer`. A prefix or substring never
 * matches: a wrong icon would suggest that the code belongs to another service.
 */
export function findBrand(issuer: string): Brand | undefined {
  const name = issuer.replace(QUALIFIER, '');
  return findByKey(getBrandKey(name)) ?? findByKey(getBrandKey(name.replace(GENERIC_SUFFIX, '')));
}
