export function selectLutFilter({ library }, filterKey) {
  library.store.setState({ filterKey });
}

export function toggleLibraryLayout({ library }) {
  library.store.setState(({ isGrid }) => ({ isGrid: !isGrid }));
}
