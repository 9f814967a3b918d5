export { ArtistFields } from './components/ArtistFields';
export { Avatar } from './components/Avatar';
export { useArtistForm } from './hooks/useArtistForm';
export { useActiveArtist, useArtist, useArtists } from './hooks/useArtists';
export { createArtist, setActiveArtist } from './services/artistMutations';
export { findActiveArtist, listArtists } from './services/artistQueries';
export { formatAge } from './utils/age';
export { NewArtistScreen } from './screens/NewArtistScreen';
export { EditArtistScreen } from './screens/EditArtistScreen';
