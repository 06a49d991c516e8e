export type MemberParams = {
  Members: undefined;
  InviteMember: undefined;
};

export const memberScreens = {};
