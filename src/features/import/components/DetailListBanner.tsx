import {useState, type ReactElement} from 'react';
import {VirtualList} from '../../../shared/components/layout/VirtualList';
import {BottomSheet} from '../../../shared/components/overlay/BottomSheet';
import {Banner} from '../../../shared/components/ui/Banner';
import {Divider} from '../../../shared/components/ui/Divider';
import type {IconName} from '../../../shared/components/ui/Icon';
import {ListRow} from '../../../shared/components/ui/ListRow';
import type {Tone} from '../../../theme';
import type {DetailText} from '../utils/describeNotice';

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
  return (
    <>
      <Banner {...bannerProps} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <BottomSheet
          title={listTitle}
          subtitle={bannerProps.message}
          isFullHeight
          onClose={() => setIsOpen(false)}
        >
          <Divider />
          <VirtualList
            data={items}
            renderItem={({item}) => <ListRow {...describeItem(item)} />}
            ItemSeparatorComponent={Divider}
          />
        </BottomSheet>
      )}
    </>
  );
}
