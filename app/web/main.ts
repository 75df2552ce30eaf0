import './noEval';

// Imported late, each module becomes a small function. V8 would otherwise parse the whole script
// again to place the first exception, and react-native-web catches one as it starts.
void import('./mount');
