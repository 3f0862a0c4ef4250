import type { ReactElement } from 'react';
import { HomeContent } from '@/components/home/home-content';
import { HomeHeader } from '@/components/home/home-header';
import { HomeSkeleton } from '@/components/home/home-skeleton';
import { QueryScreen } from '@/components/ui/query-screen';
import { useHome } from '@/hooks/home/use-home';

export default function HomeScreen(): ReactElement {
  const query = useHome();
  return (
    <QueryScreen
      query={query}
      header={<HomeHeader home={query.data} />}
      skeleton={<HomeSkeleton />}
    >
      {(home) => <HomeContent home={home} />}
    </QueryScreen>
  );
}
