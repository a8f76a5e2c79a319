import { Contact, requestPermissionsAsync } from 'expo-contacts';
import { contacts } from './contacts';

jest.mock('expo-contacts', () => ({
  Contact: Object.assign(jest.fn(), { getAllDetails: jest.fn() }),
  ContactField: { FULL_NAME: 'fullName' },
  requestPermissionsAsync: jest.fn(),
}));

test.each([
  [{ granted: true }, 'granted'],
  [{ granted: true, accessPrivileges: 'limited' }, 'limited'],
  [{ granted: false, accessPrivileges: 'none' }, 'denied'],
])('the permission %j is "%s"', async (permission, expectedAccess) => {
  requestPermissionsAsync.mockResolvedValue(permission);
  expect(await contacts.requestAccess()).toBe(expectedAccess);
});

test('only names are requested, and a null name is empty', async () => {
  Contact.getAllDetails.mockResolvedValue([{ id: '1', fullName: null }]);
  expect(await contacts.listContacts()).toEqual([{ id: '1', name: '' }]);
  expect(Contact.getAllDetails).toHaveBeenCalledWith(['fullName']);
});

test.each([
  ['file:///image', 'file:///thumbnail', { uri: 'file:///image' }],
  [null, 'file:///thumbnail', { uri: 'file:///thumbnail' }],
  [null, null, null],
])('image %s and thumbnail %s give %j', async (image, thumbnail, expectedImage) => {
  Contact.mockImplementation(() => ({
    getImage: async () => image,
    getThumbnail: async () => thumbnail,
  }));
  expect(await contacts.getImage('1')).toEqual(expectedImage);
});
