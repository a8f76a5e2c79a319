/** Read access to the names and photos in the address book. */
import { Contact, ContactField, requestPermissionsAsync } from 'expo-contacts';

export const contacts = {
  /** Returns "granted", "denied", or "limited" when iOS shares only some contacts. */
  async requestAccess() {
    const { granted, accessPrivileges } = await requestPermissionsAsync();
    if (!granted) return 'denied';
    return accessPrivileges === 'limited' ? 'limited' : 'granted';
  },

  /** Returns `{ id, name }` for every contact, unsorted: iOS rejects the default sort option. */
  async listContacts() {
    const details = await Contact.getAllDetails([ContactField.FULL_NAME]);
    return details.map(({ id, fullName }) => ({ id, name: fullName ?? '' }));
  },

  /** Returns a contact's photo for `photos.saveImage`, or null. */
  async getImage(contactId) {
    const contact = new Contact(contactId);
    const uri = (await contact.getImage()) ?? (await contact.getThumbnail());
    return uri ? { uri } : null;
  },

  /** Lets the user share more contacts. Only available under limited access. */
  extendAccess: () => Contact.presentAccessPicker(),
};
