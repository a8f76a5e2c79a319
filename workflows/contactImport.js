/** Lists contacts and turns the chosen ones into recipients. */
import { MAX_LENGTHS } from '@/constants/limits';
import { createRecipients } from '@/database/recipients';
import { sortBy } from '@/domain/collections';
import { getNameSearchKey } from '@/domain/search';
import { cleanLine, truncateFieldText } from '@/domain/text';
import { savePhoto, withNewPhotos } from './photoFiles';
import { processInSequence } from './progress';

/**
 * Asks for access and returns `{ access, contacts }`. The contacts are those with a name, sorted,
 * with each name cut to the length of a recipient's.
 */
export async function loadContacts(device) {
  const access = await device.contacts.requestAccess();
  if (access === 'denied') return { access, contacts: [] };
  const contacts = (await device.contacts.listContacts())
    .map(({ id, name }) => ({
      id,
      name: truncateFieldText(cleanLine(name), MAX_LENGTHS.recipientName),
    }))
    .filter((contact) => contact.name !== '');
  return { access, contacts: sortBy(contacts, getNameSearchKey) };
}

/** Includes the name, because Android reuses contact ids on another phone. */
export function toContactRef({ id, name }) {
  return `${id}:${name}`;
}

/** Creates a recipient with the name and photo of each of `contacts`. */
export function importContacts(
  { repository, device },
  { contacts, groupId, budgetCents, onProgress },
) {
  return withNewPhotos(repository, async (reserveName) => {
    async function importPhoto(contactId) {
      try {
        const image = await device.contacts.getImage(contactId);
        return image && (await savePhoto(device, image, reserveName()));
      } catch {
        // A photo that cannot be read or stored does not fail the import.
        return null;
      }
    }

    const recipients = [];
    async function prepareRecipient(contact) {
      const photoName = await importPhoto(contact.id);
      recipients.push({
        name: contact.name,
        contactRef: toContactRef(contact),
        groupId,
        budgetCents,
        photoName,
      });
    }
    await processInSequence(contacts, prepareRecipient, onProgress);
    await repository.write(createRecipients, { recipients });
  });
}
