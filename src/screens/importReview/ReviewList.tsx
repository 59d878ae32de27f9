import type {ReactElement} from 'react';
import {SectionList, StyleSheet, View} from 'react-native';
import type {ImportCollection} from '../../import/review/importCollection';
import {isSelected, type Candidate, type Rejection} from '../../import/review/reviewItems';
import {SectionTitle} from '../../ui/Section';
import {SCREEN_MARGIN} from '../../ui/theme';
import {CandidateRow, RejectionRow} from './ReviewRow';

type Props = {
  candidates: Candidate[];
  rejections: Rejection[];
  selection: ImportCollection['selection'];
  header: ReactElement;
};

export function ReviewList({candidates, rejections, selection, header}: Props) {
  return (
    <SectionList<Candidate | Rejection, {title: string | null}>
      sections={[
        {key: 'candidates', title: null, data: candidates},
        {key: 'rejections', title: 'Can’t be imported', data: rejections},
      ].filter(section => section.data.length > 0)}
      keyExtractor={item => item.id}
      ListHeaderComponent={header}
      stickySectionHeadersEnabled={false}
      renderSectionHeader={({section}) =>
        section.title === null ? null : (
          <View style={styles.title}>
            <SectionTitle>{section.title}</SectionTitle>
          </View>
        )
      }
      renderItem={({item, index}) => {
        const {length} = 'reason' in item ? rejections : candidates;
        const position = {isFirst: index === 0, isLast: index === length - 1};
        return 'reason' in item ? (
          <RejectionRow rejection={item} {...position} />
        ) : (
          <CandidateRow candidate={item} isChecked={isSelected(item, selection)} {...position} />
        );
      }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {padding: SCREEN_MARGIN, paddingTop: 6},
  title: {paddingTop: 18, paddingBottom: 8},
});
