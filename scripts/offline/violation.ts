export type Violation = {path: string; message: string};
