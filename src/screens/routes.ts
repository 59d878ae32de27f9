import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {Draft} from '../store/draft';

/** No route takes account data as a parameter: a screen reads it from the store. */
export type RouteParams = {
  AccountList: undefined;
  AddAccount: undefined;
  Settings: undefined;
  Watch: undefined;
  About: undefined;
  Licenses: undefined;
  License: {name: string};
  AccountForm: undefined;
  EditAccount: undefined;
  Scan: undefined;
  Photos: undefined;
  ImportReview: undefined;
  FileImport: undefined;
  Backup: undefined;
};

export type RouteName = keyof RouteParams;
export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RouteParams, Name>;

export const DRAFT_ROUTES: Record<Draft['kind'], RouteName> = {
  account: 'AccountForm',
  edit: 'EditAccount',
  scan: 'Scan',
  photos: 'Photos',
  review: 'ImportReview',
  file: 'FileImport',
  backup: 'Backup',
};
