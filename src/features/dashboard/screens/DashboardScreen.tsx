import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Screen} from '../../../shared/components/layout/Screen';
import {ScreenHeader} from '../../../shared/components/layout/ScreenHeader';
import {ScrollContent} from '../../../shared/components/layout/ScrollContent';
import {ActionButton} from '../../../shared/components/ui/ActionButton';
import {IconButton} from '../../../shared/components/ui/IconButton';
import {QueryContent} from '../../../shared/components/ui/QueryContent';
import type {RouteProps} from '../../../shared/navigation/routes';
import {opacities} from '../../../theme';
import {VisitExportButtons} from '../../export';
import {BreakdownCards} from '../components/cards/BreakdownCards';
import {InfestationCard} from '../components/cards/InfestationCard';
import {VisitCountsCard} from '../components/cards/VisitCountsCard';
import {FilterChipBar} from '../components/filters/FilterChipBar';
import {NoVisitsMessage} from '../components/NoVisitsMessage';
import {useDashboard} from '../hooks/useDashboard';
import {useFilterLabels} from '../hooks/useFilterLabels';

export function DashboardScreen({navigation}: RouteProps<'Dashboard'>): ReactElement {
  const {t} = useTranslation();
  const dashboard = useDashboard();
  const {filter, isFiltered, isUpdating, updateFilter, clearFilter} = dashboard;
  const filterLabels = useFilterLabels(filter);
  const filterCount = Object.values(filterLabels).filter(Boolean).length;

  const header = (
    <ScreenHeader
      title={t('dashboard.title')}
      subtitle={t('dashboard.filters.count', {count: filterCount})}
      actions={
        <>
          {isFiltered && (
            <ActionButton
              variant="text"
              label={t('dashboard.filters.clear')}
              onPress={clearFilter}
            />
          )}
          <IconButton
            icon="download-outline"
            label={t('fileImport.title')}
            onPress={() => navigation.navigate('Import')}
          />
        </>
      }
    >
      <FilterChipBar
        filter={filter}
        labels={filterLabels}
        optionsQuery={dashboard.optionsQuery}
        onChange={updateFilter}
      />
    </ScreenHeader>
  );

  return (
    <Screen header={header} footer={<VisitExportButtons filter={filter} />}>
      <View aria-busy={isUpdating} style={[styles.content, isUpdating && styles.updating]}>
        <QueryContent query={dashboard.indicatorsQuery}>
          {indicators =>
            indicators.visitCount === 0 ? (
              <NoVisitsMessage isFiltered={isFiltered} onClearFilter={clearFilter} />
            ) : (
              // `key` resets the scroll offset when a row of BreakdownCards sets a filter.
              <ScrollContent key={`${filter.neighbourhood}/${filter.agentName}`}>
                <InfestationCard indicators={indicators} />
                <VisitCountsCard indicators={indicators} />
                <QueryContent query={dashboard.breakdownsQuery}>
                  {breakdowns => (
                    <BreakdownCards
                      indicators={indicators}
                      breakdowns={breakdowns}
                      filter={filter}
                      onFilterChange={updateFilter}
                    />
                  )}
                </QueryContent>
              </ScrollContent>
            )
          }
        </QueryContent>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1},
  updating: {opacity: opacities.disabled},
});
