export { getSplitSheetHeight, useCollapsedSheetHeight } from './model/sheetGeometry';
export { ClusterSheet } from './ui/ClusterSheet';
export { ResultSheet } from './ui/ResultSheet';
