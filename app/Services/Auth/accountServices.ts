export interface AccountServices {
  accountPlaceholder?: never;
}
