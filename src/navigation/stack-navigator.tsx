import { createNativeStackNavigator } from "@react-navigation/native-stack"
import type { ReactElement } from "react"

import { DrawerNavigator } from "@/navigation/drawer-navigator"
import { renderRouteContainer } from "@/navigation/route-container"
import type { StackParams } from "@/navigation/routes"
import { PhotoMarkupScreen } from "@/screens/attachments/photo-markup-screen"
import { PhotoViewerScreen } from "@/screens/attachments/photo-viewer-screen"
import { CompanyDetailScreen } from "@/screens/companies/company-detail-screen"
import { CompanyFormScreen } from "@/screens/companies/company-form-screen"
import { ContactFormScreen } from "@/screens/companies/contact-form-screen"
import { TradeFormScreen } from "@/screens/companies/trade-form-screen"
import { TradesScreen } from "@/screens/companies/trades-screen"
import { DefectDetailScreen } from "@/screens/defects/defect-detail-screen"
import { DefectFormScreen } from "@/screens/defects/defect-form-screen"
import { DiaryDetailScreen } from "@/screens/diary/diary-detail-screen"
import { DiaryFormScreen } from "@/screens/diary/diary-form-screen"
import { DiarySignatureScreen } from "@/screens/diary/diary-signature-screen"
import { DocumentViewerScreen } from "@/screens/documents/document-viewer-screen"
import { DrawingScreen } from "@/screens/drawings/drawing-screen"
import { PinPlacementScreen } from "@/screens/drawings/pin-placement-screen"
import { CostFormScreen } from "@/screens/finances/cost-form-screen"
import { InvoiceDetailScreen } from "@/screens/finances/invoice-detail-screen"
import { InvoiceFormScreen } from "@/screens/finances/invoice-form-screen"
import { ProjectFormScreen } from "@/screens/projects/project-form-screen"
import { ProjectScreen } from "@/screens/projects/project-screen"
import { PhaseFormScreen } from "@/screens/schedule/phase-form-screen"
import { SearchScreen } from "@/screens/search/search-screen"
import { SenderFormScreen } from "@/screens/settings/sender-form-screen"
import { StorageScreen } from "@/screens/settings/storage-screen"

const Stack = createNativeStackNavigator<StackParams>()

/** From iOS 26 the back swipe starts anywhere by default, where it competes with sideways drags. */
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false }

/** No screen uses a modal presentation, because a native modal would cover the lock screen. */
export function StackNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={renderRouteContainer}>
      <Stack.Screen name="Home" component={DrawerNavigator} />
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen
        name="Project"
        component={ProjectScreen}
        getId={({ params }) => params.projectId}
      />
      <Stack.Screen name="ProjectForm" component={ProjectFormScreen} />
      <Stack.Screen name="Trades" component={TradesScreen} />
      <Stack.Screen name="TradeForm" component={TradeFormScreen} />
      <Stack.Screen name="InvoiceDetail" component={InvoiceDetailScreen} />
      <Stack.Screen name="InvoiceForm" component={InvoiceFormScreen} />
      <Stack.Screen name="CostForm" component={CostFormScreen} />
      <Stack.Screen name="DefectDetail" component={DefectDetailScreen} />
      <Stack.Screen name="DefectForm" component={DefectFormScreen} />
      <Stack.Screen name="Drawing" component={DrawingScreen} options={{ gestureEnabled: false }} />
      <Stack.Screen
        name="PinPlacement"
        component={PinPlacementScreen}
        options={{ gestureEnabled: false }}
      />
      <Stack.Screen name="DiaryDetail" component={DiaryDetailScreen} />
      <Stack.Screen name="DiaryForm" component={DiaryFormScreen} />
      <Stack.Screen
        name="DiarySignature"
        component={DiarySignatureScreen}
        options={{ gestureEnabled: false }}
      />
      <Stack.Screen name="CompanyDetail" component={CompanyDetailScreen} />
      <Stack.Screen name="CompanyForm" component={CompanyFormScreen} />
      <Stack.Screen name="ContactForm" component={ContactFormScreen} />
      <Stack.Screen name="PhaseForm" component={PhaseFormScreen} />
      <Stack.Screen
        name="PhotoViewer"
        component={PhotoViewerScreen}
        options={{ gestureEnabled: false }}
      />
      <Stack.Screen
        name="PhotoMarkup"
        component={PhotoMarkupScreen}
        options={{ gestureEnabled: false }}
      />
      <Stack.Screen
        name="DocumentViewer"
        component={DocumentViewerScreen}
        options={{ gestureEnabled: false }}
      />
      <Stack.Screen name="SenderForm" component={SenderFormScreen} />
      <Stack.Screen name="Storage" component={StorageScreen} />
    </Stack.Navigator>
  )
}
