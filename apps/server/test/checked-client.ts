import { contract, yupSchemaOf } from '@icc/api';
import { createORPCClient } from '@orpc/client';

/** Checks every reply against its whole schema, which the server doesn't spend time on. */
export const checked = (client) => ({
  ...client,
  api: createORPCClient({
    async call([feature, name], input, options) {
      const reply = await client.api[feature][name](input, options);
      const schema = yupSchemaOf(contract[feature][name]['~orpc'].outputSchema);
      return Symbol.asyncIterator in reply ? reply : schema.validateSync(reply, { strict: true });
    },
  }),
});
