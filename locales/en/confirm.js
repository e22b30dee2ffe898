export default {
  confirm: {
    discardChanges: {
      title: 'Discard your changes?',
      body: 'What you entered has not been saved.',
      action: 'Discard',
    },
    deleteGame: {
      title: 'Delete game {{number}}?',
      body: 'The entry window has closed, so this cannot be undone.',
      action: 'Delete',
    },
    removeComrade: {
      title: 'Remove {{name}} as a comrade?',
      body: 'You will leave each other’s lists. Either of you can send a new request.',
      action: 'Remove',
    },
    block: {
      title: 'Block {{name}}?',
      body: 'They will not be able to Like you or send you requests. Likes and connections between you are removed. They are not notified.',
      action: 'Block',
    },
    newCode: {
      title: 'Make a new code?',
      body: 'Any code that you saved earlier will stop working.',
      action: 'Make new code',
    },
    replaceAccount: {
      title: 'Replace this phone’s account?',
      body: 'This phone already has another account. Unless you have made a transfer code for that one, it will be deleted with all its records.',
      action: 'Replace',
    },
    startOver: {
      title: 'Start a new account?',
      body: 'This phone gets a new, empty account. The one that moved stays on the other phone.',
      action: 'Start new',
    },
    deleteAccount: {
      title: 'Delete your account?',
      body: 'Your profile, equipment, check-ins, match records, connections and Likes are deleted for good. This cannot be undone.',
      action: 'Delete for good',
    },
  },
};
