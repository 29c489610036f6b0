import { expect, test } from '@jest/globals';
import { waitFor } from '@testing-library/react-native';
import { apiClient } from '../../services/api-client';
import { queryClient } from '../../offline/query-client';
import { plantKeys, plantsQueryOptions } from './plants';

test("a cancelled fetch's late reply does not overwrite a plant page", async () => {
  let sendReply;
  apiClient.defaults.adapter = () => new Promise((resolve) => (sendReply = resolve));
  void queryClient.prefetchQuery(plantsQueryOptions);
  await waitFor(() => expect(sendReply).toBeDefined());
  await queryClient.cancelQueries();
  queryClient.setQueryData(plantKeys.detail('rose'), { id: 'rose', zone: 'New zone' });

  sendReply({ data: { items: [{ id: 'rose', zone: 'Old zone' }], changedPlantIds: null } });
  await new Promise((resolve) => setTimeout(resolve));

  expect(queryClient.getQueryData(plantKeys.detail('rose'))).toMatchObject({ zone: 'New zone' });
});
