export { ArtistFields } from './components/ArtistFields';
export { Avatar } from './components/Avatar';
export { useArtistForm } from './hooks/useArtistForm';
export { useActiveArtist, useArtist, useArtists } from './hooks/useArtists';
export { createArtist, setActiveArtist, updateArtist } from './services/artistMutations';
export { findActiveArtist, listArtists } from './services/artistQueries';
export { getTypicalBirthday } from './components/BirthdayField';
export { NewArtistScreen } from './screens/NewArtistScreen';
export { EditArtistScreen } from './screens/EditArtistScreen';
