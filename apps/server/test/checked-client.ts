import { contract, yupSchemaOf } from '@icc/api';
import { createORPCClient } from '@orpc/client';

/** Checks every reply against its whole schema, which the server doesn't spend time on. */
export const checked = (client) => ({
  ...client,
  api: createORPCClient({
    async call([feature, name], input) {
      const reply = await client.api[feature][name](input);
      const schema = yupSchemaOf(contract[feature][name]['~orpc'].outputSchema);
      return schema.validateSync(reply, { strict: true });
    },
  }),
});
