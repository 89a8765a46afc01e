/** `source` is the loaded preview URL, or the `catalogId` of the loaded full song. */
export function createFakeAudioPlayer() {
  let listener = null;
  const player = {
    isSubscriber: false,
    source: null,
    isPlaying: false,
    positionMs: 0,
    emitEvent: event => listener?.(event),

    canPlayFullSongs: async () => player.isSubscriber,
    playFullSongs: (songs, startIndex) =>
      setState({source: songs[startIndex].catalogId, isPlaying: true}),
    playPreview: url => setState({source: url, isPlaying: true}),
    pausePlayback: () => setState({isPlaying: false}),
    resumePlayback: () => setState({isPlaying: true}),
    seekTo: positionMs => setState({positionMs}),
    stopPlayback: () =>
      setState({source: null, isPlaying: false, positionMs: 0}),
    setListener(nextListener) {
      listener = nextListener;
    },
  };

  async function setState(state) {
    Object.assign(player, state);
  }

  return player;
}
