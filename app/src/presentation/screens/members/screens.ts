import { MembersScreen } from './MembersScreen';

export type MemberParams = {
  Members: undefined;
};

export const memberScreens = { Members: MembersScreen };
