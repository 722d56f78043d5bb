import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSearchQuery } from '../../hooks/catalog/useSearchQuery';
import { createStyleHook } from '../../hooks/ui/useTheme';
import { CatalogTiles } from './CatalogTiles';
import { SearchResults } from './SearchResults';

/** The tiles stay mounted under the search results, because mounting them takes several frames. */
export function Catalog(): ReactElement {
  const styles = useStyles();
  const { query, clearQuery } = useSearchQuery();
  const isSearching = query.trim() !== '';

  return (
    <View style={styles.fill}>
      <View collapsable={false} aria-hidden={isSearching} style={styles.fill}>
        <CatalogTiles />
      </View>
      {isSearching && (
        <View style={styles.results}>
          <SearchResults query={query} onClearQuery={clearQuery} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  fill: { flex: 1 },
  results: { ...StyleSheet.absoluteFill, backgroundColor: colors.background },
}));
