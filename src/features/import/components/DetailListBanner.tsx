import {useState, type ReactElement} from 'react';
import {ScrollView} from 'react-native';
import {VirtualList} from '../../../shared/components/layout/VirtualList';
import {BottomSheet} from '../../../shared/components/overlay/BottomSheet';
import {Banner} from '../../../shared/components/ui/Banner';
import {Divider} from '../../../shared/components/ui/Divider';
import type {IconName} from '../../../shared/components/ui/Icon';
import {ListRow} from '../../../shared/components/ui/ListRow';
import {RowGroup} from '../../../shared/components/ui/RowGroup';
import type {Tone} from '../../../theme';
import type {DetailText} from '../utils/describeNotice';

/** A longer list is virtualised, which needs a bottom sheet of full height. */
const MAX_SHORT_LIST_LENGTH = 8;

interface DetailListBannerProps<Item> {
  icon: IconName;
  tone: Tone;
  message: string;
  listTitle: string;
  items: readonly Item[];
  describeItem(item: Item): DetailText;
}

/** A banner that opens the list of the items that it counts. */
export function DetailListBanner<Item>({
  listTitle,
  items,
  describeItem,
  ...bannerProps
}: DetailListBannerProps<Item>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const isLongList = items.length > MAX_SHORT_LIST_LENGTH;
  return (
    <>
      <Banner {...bannerProps} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <BottomSheet
          title={listTitle}
          subtitle={bannerProps.message}
          isFullHeight={isLongList}
          onClose={() => setIsOpen(false)}
        >
          <Divider />
          {isLongList ? (
            <VirtualList
              data={items}
              renderItem={({item}) => <ListRow {...describeItem(item)} />}
              ItemSeparatorComponent={Divider}
            />
          ) : (
            <ScrollView>
              <RowGroup>
                {items.map((item, index) => (
                  <ListRow key={index} {...describeItem(item)} />
                ))}
              </RowGroup>
            </ScrollView>
          )}
        </BottomSheet>
      )}
    </>
  );
}
