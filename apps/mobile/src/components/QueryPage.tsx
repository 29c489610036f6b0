import { useNavigation } from '@react-navigation/native';
import { Header } from './Header';
import { Page } from './Page';
import { QueryView, type QueryViewProps } from './QueryView';

/** For a screen whose own frame needs the data: shows a plain titled page until it is there. */
export function QueryPage<Data>({ title, ...viewProps }: QueryViewProps<Data> & { title: string }) {
  const navigation = useNavigation();
  const header = <Header title={title} onBack={navigation.goBack} />;

  return <QueryView {...viewProps} renderFrame={(state) => <Page header={header}>{state}</Page>} />;
}
