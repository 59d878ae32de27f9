import {readSourceFiles} from '../native/readSourceFiles';
import type {Violation} from './violation';

const SOURCE_FILE_NAME = /\.(?:swift|mm?|h|hpp|c|cpp|kt|java)$/;

const NETWORK_API_PATTERNS = [
  // Apple: URL loading, sockets, web views, and frameworks that use Apple's servers
  /\b(?:NS(?:Mutable)?)?URL(?:Session|Connection|Request)\w*/,
  /\b(?:NW[A-Z]\w+|nw_\w+|CF(?:Socket|HTTP|Host|Network)\w*|\w*StreamCreatePairWithSocket\w*)/,
  /\b(?:getStreamsToHost\w*|(?:NS)?NetService\w*|WKWebView|SFSafari\w+|AsyncImage)\b/,
  /\b(?:NSUbiquitous\w+|ASWebAuthenticationSession)\b/,
  /\bimport\s+<?(?:Network(?:Extension)?|FoundationNetworking|WebKit|CloudKit|MultipeerConnectivity)\b/,
  // Android
  /\b(?:javax?\.net|android\.net\.(?:http|nsd|wifi)|android\.webkit|okhttp3|org\.chromium\.net)\b/,
  /\b(?:\w*(?:Socket|Datagram)Channel|DownloadManager|ConnectivityManager)\b/,
  // React Native and POSIX
  /\b(?:RCTNetwork\w+|RCTHTTP\w+|RCTWebSocket\w*|SRWebSocket|com\.facebook\.react\.modules\.(?:network|websocket))\b/,
  /\b(?:socket|getaddrinfo|gethostbyname)(?=\s*\()/,
  // File APIs such as Data(contentsOf:) also load remote URLs.
  /(?<=")(?:https?|wss?):\/\/[^"\s]*/,
];

/** Checks the app's own Swift, Objective-C, C, Kotlin and Java files. There is no allowlist. */
export function checkNativeSources(directory: string): Violation[] {
  return readSourceFiles(directory, SOURCE_FILE_NAME).flatMap(({path, code}) =>
    NETWORK_API_PATTERNS.flatMap(pattern => pattern.exec(code)?.[0] ?? []).map(reference => ({
      path,
      message: `references the network: ${reference}`,
    })),
  );
}
