import type { ComponentType, ReactElement } from 'react';

import { useProfile } from '@/api/profile/hooks';

/** Builds the screen of a route that staff share with other roles, so that one link serves all. */
export function createStaffSwitch(
  StaffScreen: ComponentType,
  DefaultScreen: ComponentType,
): ComponentType {
  return function StaffSwitch(): ReactElement {
    return useProfile().role === 'staff' ? <StaffScreen /> : <DefaultScreen />;
  };
}
