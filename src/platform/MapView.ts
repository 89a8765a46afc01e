// PLACEHOLDER
export type MapViewProps = object;
