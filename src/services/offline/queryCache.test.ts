import { dehydrate, QueryClient } from '@tanstack/react-query';
import { MAX_CACHE_LENGTH, serializeBoundedCache } from './queryCache';

it('drops the oldest queries that exceed the size limit', () => {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const largeText = 'x'.repeat(MAX_CACHE_LENGTH * 0.6);
  queryClient.setQueryData(['small'], 'x', { updatedAt: 1 });
  queryClient.setQueryData(['old'], largeText, { updatedAt: 2 });
  queryClient.setQueryData(['new'], largeText, { updatedAt: 3 });

  const json = serializeBoundedCache({
    timestamp: 0,
    buster: '',
    clientState: dehydrate(queryClient),
  });

  expect(JSON.parse(json).clientState.queries).toMatchObject([
    { queryKey: ['new'] },
    { queryKey: ['small'] },
  ]);
});
