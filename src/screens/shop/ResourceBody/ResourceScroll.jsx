import { ScrollView, View } from 'react-native';
import { ConnectionBanner, DataState } from '../../../components';
import { BodyFrame } from './BodyFrame';
import useStyles from './styles';

/** The scrolling body of a screen that shows one resource. It takes the props of `DataState`. */
export function ResourceScroll({ resource, hero, header, ...stateProps }) {
  const styles = useStyles();
  return (
    <BodyFrame resource={resource} hasHero={Boolean(hero)}>
      {(scrollProps) => (
        <ScrollView {...scrollProps}>
          {hero}
          <ConnectionBanner resource={resource} style={styles.banner} />
          {header}
          <View style={styles.content}>
            <DataState resource={resource} {...stateProps} />
          </View>
        </ScrollView>
      )}
    </BodyFrame>
  );
}
