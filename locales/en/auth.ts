export default {
  tagline: 'Know the metre. Document the work.',
  email: 'E-mail',
  password: 'Password',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  signIn: 'Sign in',
  forgotPassword: 'Forgot password?',
  errors: {
    emailInvalid: 'Enter your e-mail address',
    passwordMissing: 'Enter your password',
    credentials: 'Wrong e-mail or password',
    throttled: 'Too many attempts. Wait a few minutes and try again.',
    network: 'No connection',
    storage:
      'Your work on this phone could not be opened. Nothing is deleted. Free up space, or use another phone.',
    unknown: 'Could not sign in. Try again in a moment.',
  },
  signInAgain: {
    title: 'Sign in again',
    subtitle: 'Your work is safe on this phone',
    message:
      'Your password was changed, or this phone was signed out. Uploads continue as soon as you sign in.',
    banner: 'Sign in again to sync',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message:
      'A recording track is stopped, and your work is uploaded first. You need coverage to sign in again.',
    uploadingTitle: 'Uploading your work',
    pendingTitle_one: '{{count}} record is not uploaded',
    pendingTitle_other: '{{count}} records are not uploaded',
    pendingMessage:
      'Whatever is left stays on this phone, and is uploaded the next time you sign in here.',
    unreadableTitle: 'Your work could not be uploaded',
    unreadableMessage:
      'What you have saved stays on this phone. A recording track ends at its last saved point.',
    confirmPending: 'Sign out anyway',
  },
  roles: {
    field_worker: 'Field worker',
    supervisor: 'Supervisor',
    client: 'Client',
    licence_admin: 'Licence administrator',
  },
  licence: {
    title: 'Licence',
    status: 'Status',
    active: 'Active',
    validUntil: 'Valid until',
    noEndDate: 'No end date',
    lastChecked: 'Last checked',
    reason: 'Reason: {{reason}}',
    checkAgain: 'Check again',
    unchanged: 'Checked. The licence is still not valid.',
    signedInAs: 'Signed in as {{email}}',
    administratorMessage:
      'A licence administrator works in the web portal. Sign out to use the app with another account.',
    warning: {
      checkRequired: 'Go online before {{time}} to check the licence',
      expired: 'Licence expires {{time}}',
    },
    blocked: {
      missing: {
        title: 'No licence',
        message:
          'This account has no licence. Ask your licence administrator for one, then check again.',
      },
      expired: {
        title: 'Licence expired',
        message:
          'Ask your licence administrator to renew it, then check again.',
      },
      revoked: {
        title: 'Licence revoked',
        message:
          'Contact your licence administrator if you still need the app.',
      },
      checkRequired: {
        title: 'Licence check required',
        message:
          'The licence must be checked online at least every 7 days. Find coverage, then check again.',
      },
    },
  },
};
