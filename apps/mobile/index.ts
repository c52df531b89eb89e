// The system runs background tasks without drawing a screen, so they are defined before the router.
import './services/push/backgroundPoll';
import 'expo-router/entry';
