export * from './HighlightedText';
export * from './useSuggestions';
