export const TEST_LOGINS = {
  admin: {
    email: 'hannah@kestrellane.example',
    displayName: 'Hannah Whitlock',
    description: 'team admin',
  },
  member: {
    email: 'daniel@kestrellane.example',
    displayName: 'Daniel Nguyen',
    description: 'team member',
  },
  secondMember: {
    email: 'amara@kestrellane.example',
    displayName: 'Amara Kostas',
    description: 'team member',
  },
  solo: {
    email: 'solo@attesta.example',
    displayName: 'Oliver Marsh',
    description: 'solo account with no applicants',
  },
  expired: {
    email: 'expired@attesta.example',
    displayName: 'Grace Tan',
    description: 'expired plan',
  },
};
