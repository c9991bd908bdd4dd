export { SignedInLayout as default } from '@/components/shell/signed-in-layout';

// A link straight to a pushed screen still has the tabs to go back to.
export const unstable_settings = { anchor: '(tabs)' };
