import { z } from 'zod';

import { flagField, nameField, ownedFields } from '../event/fields';

export const circleSchema = z.object({
  ...ownedFields,
  name: nameField,
  nameTyped: flagField,
  mix: flagField,
});
