export const people = {
  title: 'People',
  tabs: { staff: 'Staff', invitations: 'Invitations', users: 'Users' },
  search: 'Search by name or email',
  you: '{{name}} (you)',
  newestFirst: 'Newest first',
  ageCheck: 'Age check',
  roleDescriptions: {
    operator: 'Scans and loads cards, checks ages and runs sessions.',
    manager: 'Works the bar, and manages products, kegs, stations, people, reports and settings.',
  },
  empty: {
    users: {
      title: 'No users yet',
      message: 'Guests appear here once they have a card or an age check at this venue.',
    },
    invitations: {
      title: 'No open invitations',
      message: 'Invite a colleague by email. They accept in the app.',
    },
    scan: "Scan a guest's code",
  },
  changeRole: {
    manager: {
      action: 'Make manager',
      title: 'Make {{name}} a manager?',
      message:
        'Managers change prices, kegs and settings, see reports, and can remove other managers.',
    },
    operator: {
      action: 'Make operator',
      title: 'Make {{name}} an operator?',
      message: 'Operators have no access to products, kegs, stations, people, reports or settings.',
    },
    success: 'Role changed',
  },
  remove: {
    action: 'Remove from the team',
    title: 'Remove {{name}}?',
    message: 'They lose access to {{venue}} at once, and their service cards stop working.',
    confirm: 'Remove',
    success: 'Removed from the team',
  },
  leave: {
    action: 'Leave {{venue}}',
    title: 'Leave {{venue}}?',
    message:
      'You lose the staff screens and your service cards stop working. To return, you need a new invitation.',
    confirm: 'Leave',
    success: 'You left {{venue}}',
  },
  invitation: {
    title: 'Invitation',
    validUntil: 'Valid until {{date}}',
    expired: 'Expired',
    resend: 'Resend the email',
    resent: 'Invitation sent again',
    cancel: 'Cancel invitation',
    cancelTitle: 'Cancel this invitation?',
    cancelMessage: '{{email}} will no longer be able to accept it.',
    keep: 'Keep it',
    cancelled: 'Invitation cancelled',
  },
  invite: {
    title: 'Invite someone',
    fromUser: 'Invite to the team',
    email: 'Email',
    emailHint: 'They sign in to Halba with this address and have 7 days to accept.',
    role: 'Role',
    submit: 'Send invitation',
    success: 'Invitation sent to {{email}}',
  },
};
