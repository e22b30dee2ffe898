export default {
  errors: {
    offline: 'Offline — try again',
    timeout: 'No answer from the server. Please try again.',
    busy: 'The server is busy. Please try again.',
    refused: 'The server did not allow that.',
    gone: 'That is no longer there.',
    'invalid-input': 'The server could not use what was sent. Please update the app.',
    unexpected: 'Something went wrong. Please try again.',
    'rate-limited': 'Too many attempts from this network. Please try again later.',
    'storage-full': 'The phone’s storage is full. Free some space and try again.',
    'key-store-failed':
      'The sign-in key could not be stored on this phone. Unlock it, free some space and try again.',
    'list-full': 'This list holds {{max}} entries at most. Remove one first.',
    'picture-unusable': 'That picture could not be used. Please choose another.',
    'signed-out': 'Please sign in again. Your records are safe.',
    'account-moved':
      'This account has moved to another phone. To bring it back, make a transfer code there and enter it here.',
    'account-suspended': 'This account is suspended. You can contact support from Settings.',
    'account-deleted': 'This account has been deleted.',
    'transfer-code-invalid': 'That code is wrong, already used, or replaced by a newer one.',
    'key-has-account': 'This phone already has an account.',
    'field-not-found': 'This field is no longer listed.',
    'field-no-location': 'This field has no location; check-in unavailable',
    'too-far': 'You are {{distance}} from this field. Check-in works within 1 km.',
    'location-denied':
      'Sabacho needs your location to confirm that you are at the field. Allow it in settings, then try again.',
    'location-off':
      'Location services are off. Turn them on in the phone’s settings, then try again.',
    'location-approximate':
      'An approximate location can be kilometres off. Allow precise location in settings, then try again.',
    'location-no-fix': 'Your position could not be found. Move into the open and try again.',
    'self-action': 'You cannot do that to yourself.',
    'player-unavailable': 'This player is not available.',
    'declined-recently': 'Your request was declined. You can ask again after {{until}}.',
  },
  validation: {
    checkForm: 'Check the fields marked above.',
    required: 'This is required.',
    choiceRequired: 'Choose one.',
    positionOrNote: 'Send your position, or say in the notes where the field is.',
    regionRequired: 'Choose at least one prefecture.',
    tooLong: 'Use {{max}} characters or fewer. An emoji counts as two or more.',
    tooMany: 'Choose {{max}} at most.',
    count: 'Enter a whole number from 0 to {{max}}.',
    outOfRange: 'Enter a number from {{min}} to {{max}}.',
    transferCode: 'A transfer code has 20 letters and digits.',
  },
};
