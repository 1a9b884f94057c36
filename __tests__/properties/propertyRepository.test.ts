import {saveProperty} from '../../src/database/repositories/propertyRepository';
import {NO_LOCATION} from '../../src/domain/location';
import {toPropertyFormValues} from '../../src/domain/properties/propertySchema';
import {buildProperty, TEST_NOW} from '../../test/factories';
import {openTestDatabase} from '../../test/testDatabase';

it('refuses an edit to a property that was deleted after its draft was stored', async () => {
  const property = buildProperty({deletedAt: 1});
  const database = await openTestDatabase({properties: [property]});
  const input = {
    propertyId: property.id,
    values: toPropertyFormValues(property),
    location: NO_LOCATION,
  };

  await expect(saveProperty(database, input, TEST_NOW)).rejects.toMatchObject({
    userMessage: {key: 'properties.removal.notFound'},
  });
});
